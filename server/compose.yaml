# Untested: this file has never been run. Copy .env.example to .env first; see docs/operations.md.
name: boothnote

x-boothnote: &boothnote
  build: .
  environment:
    DATABASE_URL: postgres://boothnote@postgres/boothnote
    PGPASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}

services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: boothnote
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # During initialization PostgreSQL listens only on its socket, so the check uses TCP.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=boothnote]
      interval: 2s
      retries: 30
    restart: unless-stopped

  migrate:
    <<: *boothnote
    command: [migrate]
    depends_on:
      postgres: { condition: service_healthy }

  server:
    <<: *boothnote
    env_file: .env
    ports:
      # Only a TLS proxy on this host should reach the API.
      - 127.0.0.1:8080:8080
    volumes:
      - media:/var/lib/boothnote/media
    extra_hosts:
      - host.docker.internal:host-gateway
    depends_on:
      migrate: { condition: service_completed_successfully }
    stop_grace_period: 15s
    restart: unless-stopped

volumes:
  database:
  media:
