import { HeaderSurface } from './HeaderSurface';
import { TabHero, type TabHeroProps } from './TabHero';

/** The header of a tab's first screen. */
export function TabHeader(props: TabHeroProps) {
  return (
    <HeaderSurface isInverse>
      <TabHero {...props} />
    </HeaderSurface>
  );
}
