import { en } from '../locales/en';
import { vi } from '../locales/vi';
import { zh } from '../locales/zh';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
  );
}

describe.each([
  ['zh', zh],
  ['vi', vi],
])('the %s catalogue', (_lang, messages) => {
  it('has the placeholders of the English one', () => {
    expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
  });

  it('is in Unicode normalisation form C', () => {
    const text = JSON.stringify(messages);
    expect(text).toBe(text.normalize('NFC'));
  });
});

it('selects plural forms without a native Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');
  try {
    jest.isolateModules(() => {
      const { i18n } = jest.requireActual('../i18n');
      const texts = ['en', 'zh'].map((lng) =>
        i18n.t('meetings.search.meetingCount', { count: 1, lng }),
      );
      expect(texts).toEqual(['1 meeting', '1 场会议']);
    });
  } finally {
    Object.assign(Intl, { PluralRules });
  }
});
