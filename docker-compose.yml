# Put POSTGRES_PASSWORD, FLEET_SECRET and the SMTP or SMS settings in .env.
x-fleet: &fleet
  build: .
  restart: unless-stopped
  env_file: .env
  environment:
    DATABASE_URL: postgres://fleet:${POSTGRES_PASSWORD:?}@postgres/fleet
    REDIS_URL: redis://redis
    RUN_JOBS: 'false'
    TRUSTED_PROXIES: '1'
  volumes: [packs:/data]
  depends_on:
    postgres: { condition: service_healthy }
    redis: { condition: service_started }

services:
  server:
    <<: *fleet
    ports: ['127.0.0.1:3000:3000']
  worker:
    <<: *fleet
    command: worker
  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: fleet
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U fleet
      interval: 5s
  redis:
    image: redis:7
    restart: unless-stopped
    command: redis-server --save ''

volumes:
  database:
  packs:
