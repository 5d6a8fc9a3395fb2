ALTER TABLE "price_months" DROP CONSTRAINT "price_months_card_id_cards_id_fk";
