import {Text} from './Text';

/** A large figure for a hero card, with smaller cents or percent sign. */
export function HeroFigure({value}: {value: string}) {
  const [whole, suffix] = value.split(/(?=\.\d+$|%$)/);
  return (
    <Text variant="figure" color="onHero" isNumeric isCompact>
      {whole}
      <Text variant="figureSuffix" isCompact>
        {suffix}
      </Text>
    </Text>
  );
}
