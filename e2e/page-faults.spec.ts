import { expect, test } from './support';
import { findClippedText } from './support/page-faults';

test('the screen check finds text that is cut, and passes text that wraps or scrolls', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.setContent(`
    <style>div { width: 80px; font: 16px/20px sans-serif; overflow-wrap: break-word }</style>
    <div>it wraps on two lines</div>
    <div style="height: 20px; overflow: hidden auto">it can all be seen by a scroll</div>
    <div style="white-space: nowrap; overflow: hidden; text-overflow: ellipsis">ends in an ellipsis</div>
    <div style="height: 20px; overflow: hidden">has its last line cut</div>
    <div>Embarcaciones</div>
    <div style="margin-left: 280px; white-space: nowrap">past the edge</div>`);

  expect(await page.evaluate(findClippedText)).toEqual([
    { text: 'ends in an ellipsis', how: 'is cut at the side' },
    { text: 'has its last line cut', how: 'is cut at the top or foot' },
    { text: 'Embarcaciones', how: 'splits "Embarcaciones" over two lines' },
    { text: 'past the edge', how: 'runs off the side of the screen' },
  ]);
});
