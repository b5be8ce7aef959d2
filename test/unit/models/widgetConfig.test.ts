import fc from 'fast-check';
import { findFreeSlot } from '@/models/widgetConfig';

const createConfigs = (kind, slots) => slots.map((slot) => ({ kind, slot }));

test('findFreeSlot reuses the slot of a deleted configuration', () => {
  expect(findFreeSlot('dial', createConfigs('dial', [3, 1, 4]))).toBe(2);
});

test('findFreeSlot ignores other kinds', () => {
  expect(findFreeSlot('dial', createConfigs('orbit', [1, 2]))).toBe(1);
});

test('findFreeSlot never returns a used slot', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 8 })), (usedSlots) => {
      expect(usedSlots).not.toContain(findFreeSlot('timer', createConfigs('timer', usedSlots)));
    }),
  );
});
