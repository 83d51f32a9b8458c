import type { Span } from './span';

/** What the words around a number say that it is. */
type NumberContext = 'phone' | 'other' | 'unknown';

const anyOf = (words: string) => words.trim().split(/\s+/).join('|').replaceAll('_', ' ');

const PHONE_WORDS = anyOf(String.raw`
  call(?:me|ing|back)? text(?:me|ing)? txt ring dial reach contact phone telephone tel ph cell
  cellphone mobile mob landline fax sms whats_?app wa\.me t\.me signal telegram viber facetime
  imessage venmo zelle digits hmu hit_me_up area_code country_code ll[aá]m[ae]me tel[eé]fono
  celular appelez (?:my|his|her|our|their|new|best|direct|personal|office|work|home)_(?:number|num|no|line|#)
  (?:invoice|receipt)_to cel m[oó]vil (?:mi|su|nuestro)_n[uú]mero c[oó]digo_de_(?:[aá]rea|pa[ií]s)`);

const REFERENCE_WORDS = anyOf(String.raw`
  model mdl serial s/n sn p/n pn m/n part sku upc ean barcode item catalog(?:ue)? product lot batch
  licen[cs]e lic hic csl cslb ccb roc registration reg cert(?:ificate|ification)? permit bond ein
  claim policy case ticket order po wo invoice inv receipt ref(?:erence)? confirmation conf rma
  tracking account acct routing check cheque transaction auth(?:orization)? warranty contract
  (?:job|quote|estimate|customer|alarm|gate)_(?:number|no|id|#) report incident member(?:ship)? id vin plate tag badge parcel apn mls imei
  code passcode password pin combo combination keypad lockbox padlock error firmware version
  meter reading reads? zip postcode box usps ups fedex nmls fema
  total price cost subtotal balance deductible coverage limit budget
  breaker circuit room apartment zone size dimension measure(?:ment)? pressure voltage temp(?:erature)?
  jan(?:uary)? feb(?:ruary)? march apr(?:il)? june july aug(?:ust)? sept?(?:ember)? oct(?:ober)?
  nov(?:ember)? dec(?:ember)?
  serie modelo pieza licencia permiso reclamo reclamaci[oó]n siniestro p[oó]liza pedido orden factura
  recibo referencia garant[ií]a c[oó]digo contraseña medidor precio`);

const UNITS = anyOf(String.raw`
  sq sqft square sf ft feet foot inch(?:es)? mm cm meters? metres? yards? miles? km lbs? pounds? kg
  gal(?:lons?)? lit(?:er|re)s? gpm gph cfm psi btus? amps? volts? v watts? kwh? ohms? hz rpm ppm
  degrees? dollars? bucks usd euros? mins? minutes? hrs? hours? days? weeks? percent each per`);
const STREETS = anyOf('st street ave avenue rd road blvd boulevard dr drive ln lane way ct court');

const KEYWORD = new RegExp(
  `(?<![a-z])(?:(?<phone>${PHONE_WORDS})|(?:${REFERENCE_WORDS})s?)(?![a-z])`,
  'gi',
);
const CLAUSE_END =
  /[!?;]|,\s|(?<!\b(?:no|num|nr|lic|ref|acct|inv|conf|reg|tel|ph))\.\s|\b(?:but|so|or|try|pero|al)\b/i;
const MEASURED = new RegExp(
  `^(?: ?(?:${UNITS})\\b| ?[°%]|(?: [a-z]+){1,2} (?:${STREETS})\\b)`,
  'i',
);
const NAMED_AFTERWARDS = /^ is (?:the|my|our|your)\b[^.,!?]*/i;
const CODE_PREFIX = /(?:[A-Z]-?|\b[a-z]{1,2}|\d[a-z]{1,3}-?)$/;
const CODE_SUFFIX = /^(?!x\d|ext)(?:-?[A-Z]|[a-z]{1,2}\b|[a-z]{1,3}\d)/;
const REACH = 60;

const lastKeyword = (text: string) => [...text.matchAll(KEYWORD)].at(-1);
const kindOf = (keyword: RegExpExecArray) => (keyword.groups?.phone ? 'phone' : 'other');

export function contextOf(text: string, { start, end }: Span): NumberContext {
  const before = text.slice(Math.max(0, start - REACH), start);
  const after = text.slice(end, end + REACH);
  const keyword = lastKeyword(before);
  const between = keyword && before.slice(keyword.index + keyword[0].length);

  if (keyword?.groups?.phone && /^[^a-z\d]*$/i.test(between ?? '')) return 'phone';
  if (CODE_PREFIX.test(before) || CODE_SUFFIX.test(after) || MEASURED.test(after)) return 'other';
  if (keyword && !CLAUSE_END.test(keyword[0] + between)) return kindOf(keyword);
  const named = lastKeyword(NAMED_AFTERWARDS.exec(after)?.[0] ?? '');
  return named ? kindOf(named) : 'unknown';
}
