CREATE TABLE "model_parts" (
	"part" integer PRIMARY KEY NOT NULL,
	"trained_at" timestamp (3) with time zone NOT NULL,
	"bytes" "bytea" NOT NULL
);
