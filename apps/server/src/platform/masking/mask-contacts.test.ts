import fc from 'fast-check';
import { expect, test } from 'vitest';

import blindLines from '../../../testing/blind-chat-lines.json';
import { maskContacts } from './mask-contacts';

const lines = (text) => text.trim().split('\n');

/** What stands between « and » must be hidden, and nothing else. */
const CONTACTS = lines(`
«4155550111»
Ask for Dana, «(415)555-0111».
«555-0111» after five
Send the invoice to «4155550111»
Para la factura mi número es «4155550111»
Para el precio marque al «5550111»
Código de área «415 5550111»
my cell is «555 0111»
«5550111» works too
«555.0111»
text me at the gate «555-0111»
the alarm company is «415 555 0111»
got the part, «555-0111»
Gate code 4821 and my number is «555-0111»
the claim number is «415-555-0111»
«415-555-0111»x12
«415-555-0111» or «415-555-0112»
Unit 12 «415 555 0111»
call«4155550111»thanks
«4 1 5 5 5 5 0 1 1 1»
«4-1-5-5-5-5-0-1-1-1»
«4.1.5.5.5.5.0.1.1.1»
«41 55 55 01 11»
«415, 555, 0111»
«415*555*0111»
«415 • 555 • 0111»
«415x555x0111»
«415 dash 555 dash 0111»
area code «415 then 555 then 0111»
«415-555-O1l1»
«415\u200b555\u200b0111»
«4️⃣1️⃣5️⃣5️⃣5️⃣5️⃣0️⃣1️⃣1️⃣1️⃣»
«④①⑤⑤⑤⑤⓪①①①»
«४१५ ५५५ ०१११»
«four one five, five five five, oh one one one»
«four-one-five triple five zero triple one»
«four fifteen five fifty-five oh one forty two»
«fouronefive555zero111»
«cinco cinco cinco cero uno uno dos»
«415 five five five 0111»
«+49 30 901820»
«0044 7700 900456»
«0491 570 156» is my Australian one
«01.99.00.12.34»
«447700900456»
«1-800-FIX-LEAK»
sms:«4155550111»
«Dana.O'Neil@example.co.uk», thanks
<«dana@example.com»>
«dana @ example . com»
«dana @example.com»
«dana [at] example [dot] org»
«dana{at}example.org»
«dana_at_example_dot_com»
«dana underscore r at example dot co dot uk»
«dana@example,com»
«dana@example dot com»
«dana77 at gmail»
«dana@hotmail»
email me, «dana at example.com»
«d a n a @ e x a m p l e . c o m»
«danaatexampledotcom»
«josé@ejemplo.es»
`);

const CLEAN = lines(`
Probably 800-1200 depending on the pipe
El modelo es 4827301 y la serie 6034178825
Póliza 7261049, factura 3058812
El código del portón es 4821937
Mi número de póliza es 7261049
$350-1275 with labor
Quotes were 450, 600, 1200
It runs 475-1130 sq ft
1,250,000 in coverage
450 + 325 + 120 = 895
Call me 01/06/2027 10:30
Call between 0800-1700
Call me Jan 6 2027 at 9
Installed 2019-2021
Call me in 10-15 minutes
The serial on the water heater is 4085551234
4085551234 is the serial number
Serial no. 0412345678
Model WH-555-0142
Claim # 555-0142
Policy number 123-456-7890
Order 112-4455667-1234567
License 1048576
Job number 4085551
Lic. 9876543
Tracking 9400 1118 9922 3344 5566 77
1Z999AA10123456784
The gate code is 2 4 6 8 1 3 5
Keypad: five five two one
Account 5512 8834 21
UPC 012345678905
Meter reads 0048213
The router is at 192.168.100.254
Readings were 120 118 122 119
Breakers 21 23 25 27 29 keep tripping
350-1352 Cambridge St
94103-1234
37.774929 -122.419416
Buy it at homedepot.com
The manual is at www.example.com/manuals/4412
I saw the valve at grainger.com
I'm at home. Net total is the same
2@45.00 each
meet@5.30pm
See you @ noon. Come to the side
Look at the red dot on the valve
One or two of the four pipes, oh and one valve
`);

test.each(CONTACTS)('hides %s', (line) => {
  expect(maskContacts(line.replace(/[«»]/g, ''))).toBe(line.replace(/«.*?»/g, '•••'));
});

test.each(CLEAN)('leaves %s', (line) => {
  expect(maskContacts(line)).toBe(line);
});

const seeded = { seed: 7, numRuns: 500 };
const prose = fc
  .array(fc.constantFrom('the', 'water', 'is', 'off', 'thanks', 'ok,', 'Dana', 'señor', '🙏'))
  .map((words) => words.join(' '));

test('hides any North American number, however it is separated and whatever surrounds it', () => {
  const phone = fc
    .tuple(
      fc.stringMatching(/^[2-9]\d[1-4]$/),
      fc.stringMatching(/^[2-9]\d\d$/),
      fc.stringMatching(/^\d{4}$/),
      fc.constantFrom('', ' ', '-', '.', ' - ', '/', '_', '–', '\n'),
    )
    .map(([area, exchange, line, separator]) => [area, exchange, line].join(separator));
  fc.assert(
    fc.property(prose, phone, prose, (before, number, after) => {
      expect(maskContacts(`${before} ${number} ${after}`)).toBe(`${before} ••• ${after}`);
    }),
    seeded,
  );
});

test('hides the domain of any e-mail address', () => {
  fc.assert(
    fc.property(
      prose,
      fc.stringMatching(/^[a-z][\w.+-]{0,20}$/),
      fc.domain(),
      (words, name, host) => {
        expect(maskContacts(`${words} ${name}@${host}`)).toBe(`${words} •••`);
      },
    ),
    seeded,
  );
});

test('only ever replaces: what is left is the original, in order', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.stringMatching(/^[\d .@-]+$/),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      let from = 0;
      for (const kept of maskContacts(text).split('•••')) {
        expect(kept.isWellFormed()).toBe(true);
        from = text.indexOf(kept, from);
        expect(from).toBeGreaterThanOrEqual(0);
      }
    }),
    seeded,
  );
});

test('is right about 95% each way on lines written without sight of it', () => {
  const shareMasked = (lines) =>
    lines.filter((line) => maskContacts(line) !== line).length / lines.length;
  expect(shareMasked(blindLines.sharesContact)).toBeGreaterThanOrEqual(0.95);
  expect(shareMasked(blindLines.clean)).toBeLessThanOrEqual(0.05);
});
