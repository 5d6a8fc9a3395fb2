CREATE TABLE "product_digests" (
	"product_id" integer PRIMARY KEY NOT NULL,
	"digest" bigint NOT NULL
);
