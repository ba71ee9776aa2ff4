import { MAX_POST_IMAGES } from '@hoverbook/core/community/post';
import { splitIntoRows } from './imageRows';

const IMAGE_COUNTS = Array.from({ length: MAX_POST_IMAGES + 1 }, (_, index) => index);

test.each(IMAGE_COUNTS)('a grid of %i pictures shows each once, in order', length => {
  const urls = Array.from({ length }, (_, index) => `/media/${index}.webp`);
  expect(splitIntoRows(urls).flat()).toEqual(urls);
});
