import { listingSchema } from '@campus-market/core/listings';

export const DESK = {
  category: 'furniture',
  title: 'Oak desk',
  description: 'Solid, with one drawer.',
  condition: 'good',
  priceCents: 5000,
};

export const ids = (records) => records.map((record) => record.id);

/** A campus with a seller who has one photo to list with, and a buyer who has no PayPal address. */
export async function newCampus(world, fields = {}) {
  const campus = await world.campus(fields);
  const seller = await world.student(campus, { paypal: true });
  const buyer = await world.student(campus, { paypal: false });
  const photos = [(await world.photo(seller)).id];
  const publish = (changes = {}) => seller.post('/listings', { ...DESK, photos, ...changes });
  const list = async (changes = {}) => listingSchema.parse((await publish(changes)).body);
  return { campus, seller, buyer, publish, list };
}
