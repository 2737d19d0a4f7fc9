import type {IconName} from '@components/atoms/Icon';
import industries from '@data/glossaryIndustries.json';

/** The glossary industry that covers a company's industry, as the provider names it. */
export function findGlossaryIndustry(
  providerIndustry: string | null,
): string | undefined {
  return industries.find(({providerIndustries}) =>
    providerIndustries.some(name => name === providerIndustry),
  )?.name;
}

/** The server can list an industry that the bundled table lacks. */
export function getIndustryIcon(industry: string): IconName {
  const icon = industries.find(({name}) => name === industry)?.icon;
  return (icon ?? 'domain') as IconName;
}
