const database = new globalThis.sqlite.Database();

/** The part of expo-sqlite that the app calls, on SQLite compiled to WebAssembly. */
export const openDatabaseSync = () => ({
  execSync: (sql) => database.exec(sql),
  runSync: (sql, params) => database.run(sql, params),
  getAllSync(sql, params) {
    const [result] = database.exec(sql, params);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
    );
  },
});
