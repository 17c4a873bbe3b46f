import assert from 'node:assert/strict';
import { test } from 'node:test';

import { escapeUTF8 } from 'entities';
import * as fc from 'fast-check';

import { plainText } from './plain-text.ts';

test('markup goes, and entities become characters', () => {
  const cases = {
    'The game &lt;Infinite Dendrogram&gt; opens.': 'The game <Infinite Dendrogram> opens.',
    'Tom &amp; Rin&#039;s caf&eacute;': "Tom & Rin's café",
    'One.<br>\r\n<br />\r\n<i>Two</i>, <a href="https://a.example/?b=1">three</a>.': 'One.\n\nTwo, three.',
    'One.</p><p class=x>[b]Two[/b], [url=https://a.example]three[/url].': 'One.\n\nTwo, three.',
  };
  for (const [written, plain] of Object.entries(cases)) assert.equal(plainText(written), plain);
});

test('text that only looks like markup stays', () => {
  for (const written of ['<Infinite Dendrogram>', '<I Am Here>', '1 < 2 > 0', 'R&D &copy', '[Oshi no Ko]'])
    assert.equal(plainText(written), written);
});

test('escaped text comes back as it was', async () => {
  const pieces = fc.array(fc.constantFrom('<', '>', '&', 'i', 'br', '/', ' ', '"', 'amp;', 'é'));
  await fc.assert(
    fc.property(pieces, (parts) => plainText(escapeUTF8(parts.join(''))) === parts.join('')),
    { seed: 1 },
  );
});
