/// Their line and stop are their LineMember's.
model Child {
  id       String @id @default(uuid()) @db.Uuid
  parentId String @db.Uuid
  name     String
  school   String

  @@unique([parentId, name])
}
