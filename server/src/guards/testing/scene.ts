import { addDays } from 'date-fns/addDays';
import { bodyOf } from '../../testing/client';
import { buy, handOff } from '../../testing/trade';
import { postMessage } from '../../trade/hand-offs/chat/post-message';

export const BOOK = {
  category: 'books',
  title: 'Calculus',
  description: 'A few notes in pencil.',
  condition: 'good',
  priceCents: 3000,
  isbn: '9781285741550',
  author: 'Stewart',
  courseCode: 'MATH 151',
};

export const meetupAt = (world, place) => ({ place, startsAt: addDays(world.clock.now(), 1).toISOString() });

/** Four students and one record of each kind. The classmate and the outsider have no part in any of them. */
export async function setScene(world) {
  const [campus, otherCampus] = [await world.campus(), await world.campus()];
  const [seller, buyer, classmate, outsider] = await Promise.all(
    [campus, campus, campus, otherCampus].map((place) => world.student(place)),
  );
  const listing = await world.listing(seller, BOOK);
  const order = await buy(buyer, await world.listing(seller));
  const { meetup } = bodyOf(await seller.put(`/orders/${order.id}/meetup`, meetupAt(world, 'Library steps')));
  await postMessage(world.services, seller, order.id, { text: 'See you there.' });

  return {
    world,
    people: { seller, buyer, classmate, outsider },
    listing,
    order,
    meetup,
    checkout: bodyOf(await buyer.post('/checkouts', { listingId: listing.id })),
    savedSearch: bodyOf(await buyer.post('/saved-searches', { q: 'lamp' })),
    notice: bodyOf(await buyer.get('/notices')).items[0],
    async lentBook() {
      const rental = await buy(buyer, await world.listing(seller, { ...BOOK, mode: 'rent' }));
      return handOff(world, rental, buyer, seller);
    },
  };
}
