export const slotOfferRetentionMigration = `
  alter table waitlist_offers
    drop constraint waitlist_offers_slot_id_fkey,
    add foreign key (slot_id) references slots on delete cascade;
`;
