import { languageSchema } from '@portal/contract/fields';
import { installPluralRules } from '../../src/i18n/plural-rules';

const COUNTS = [0, 1, 1.5, 2, 11, 21, 1000, 1001];
const NodePluralRules = Intl.PluralRules;

afterEach(() => {
  Intl.PluralRules = NodePluralRules;
});

function listCategories(rules: Intl.PluralRules) {
  return COUNTS.map((count) => rules.select(count));
}

test.each(languageSchema.options)(
  'the polyfill selects the same categories as Node for %s',
  (language) => {
    delete Intl.PluralRules;

    installPluralRules();

    expect(listCategories(new Intl.PluralRules(language))).toEqual(
      listCategories(new NodePluralRules(language)),
    );
  },
);
