import {readFileSync} from 'node:fs';
import {buildWidgetPayload} from '@src/background/widgetPayload';
import {buildCompany} from '@test/factories';
import payloadFixture from '@test/widgetPayload.json';

const SWIFT_MODEL = readFileSync(
  'ios/QuarterbellWidget/WidgetPayload.swift',
  'utf8',
);

/** Decodes as `JSONDecoder` does: it requires each declared field and drops the others. */
function decodeAsSwift(type: string, value) {
  if (type === 'String' || type === 'URL') {
    if (typeof value !== 'string' || (type === 'URL' && !URL.canParse(value))) {
      throw new TypeError(`${value} is not a ${type}.`);
    }
    return value;
  }
  if (type.startsWith('[')) {
    return value.map(element => decodeAsSwift(type.slice(1, -1), element));
  }
  const [, body] = SWIFT_MODEL.match(
    new RegExp(`struct ${type}: Decodable.*{([^}]*)}`),
  );
  return Object.fromEntries(
    [...body.matchAll(/let (\w+): (\S+)/g)].map(([, name, fieldType]) => [
      name,
      decodeAsSwift(fieldType, value[name]),
    ]),
  );
}

test.each([
  ['the fixture', payloadFixture],
  ['a payload that the app builds', buildWidgetPayload([buildCompany()])],
])('the Swift model decodes %s without loss', (_, payload) => {
  expect(decodeAsSwift('WidgetPayload', payload)).toEqual(payload);
});
