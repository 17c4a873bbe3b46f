# Settings go in .env beside this file; see docs/server.md.
services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 20s
    env_file: .env
    environment:
      DATABASE_URL: postgres://anime@database/anime
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      # A proxy on this machine arrives from the network's gateway, below.
      TRUST_PROXY: ${TRUST_PROXY:-172.30.57.1}
    volumes:
      - ./load:/load:ro
      - ./dumps:/data/dumps
    ports:
      # For a proxy on this machine that adds HTTPS.
      - 127.0.0.1:3000:3000
    depends_on:
      database:
        condition: service_healthy
      dumps-folder:
        condition: service_completed_successfully

  # Docker makes a missing folder root's, and the server runs as user 1000.
  dumps-folder:
    image: postgres:17
    entrypoint: chown 1000 /dumps
    network_mode: none
    volumes:
      - ./dumps:/dumps

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: anime
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U anime
      interval: 5s
      # Long enough for a first start, or for recovery after a crash.
      start_period: 120s

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.57.0/24
          gateway: 172.30.57.1

volumes:
  database:
