# A local PostgreSQL for development:
#   docker compose -f docker/compose.yaml up -d
#   export DATABASE_URL=postgres://hoverbook:hoverbook@127.0.0.1:5432/hoverbook_dev
services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: hoverbook
      POSTGRES_PASSWORD: hoverbook
    ports:
      - 127.0.0.1:5432:5432
    volumes:
      - postgres-data:/var/lib/postgresql/data

volumes:
  postgres-data:
