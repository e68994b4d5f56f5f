import fc from 'fast-check';
import { expect, test } from 'vitest';
import { handOffQrText, readHandOffQr } from './hand-off-qr';

const items = fc.uniqueArray(fc.record({ orderId: fc.uuid(), code: fc.stringMatching(/^\d{6}$/) }), {
  minLength: 1,
  maxLength: 10,
  selector: ({ orderId }) => orderId.slice(-10),
});

test('a QR code gives back the codes of just the ticked items', () => {
  const ticked = items.chain((all) => fc.tuple(fc.constant(all), fc.subarray(all)));
  fc.assert(
    fc.property(ticked, ([all, some]) => {
      expect(
        readHandOffQr(
          handOffQrText(some),
          all.map(({ orderId }) => orderId),
        ),
      ).toEqual(some);
    }),
    { seed: 12 },
  );
});

test("another order's code, or any other QR code, spends no try", () => {
  const [mine, other] = ['0b9c5c0e-52a1-4a55-9d52-6d1f3f1c7a01', '0b9c5c0e-52a1-4a55-9d52-6d1f3f1c7a02'];
  expect(readHandOffQr(handOffQrText([{ orderId: other, code: '123456' }]), [mine])).toEqual([]);
  expect(readHandOffQr('https://example.com/1F3F1C7A01.123456', [mine])).toEqual([]);
});
