FROM node:20-bookworm-slim AS build
WORKDIR /fleet
COPY . .
RUN npm run build && npm ci --ignore-scripts --omit=dev --workspace backend --workspace packages

FROM node:20-bookworm-slim
WORKDIR /fleet
COPY --from=build /fleet .
RUN mkdir /data && chown node /data
USER node
ENV HOST=0.0.0.0 FLEET_DATA_DIR=/data
EXPOSE 3000
ENTRYPOINT ["node", "backend/dist/main.js"]
CMD ["serve"]
