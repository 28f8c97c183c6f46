import type { Guide } from '../../../src/types/guidance';
import type { ContentMeta, ProductionCalendar } from '../../../src/types/meta';
import type { AuthoredContent } from '../loadAuthoredContent';
import type { Project } from '../loadProject';

function buildCalendar({ years, fixedHolidays }: AuthoredContent['calendar']): ProductionCalendar {
  return {
    years: years.map(({ year }) => year),
    daysOff: years.flatMap(({ year, daysOff }) => daysOff.map((monthDay) => `${year}-${monthDay}`)),
    workingDays: years.flatMap(({ year, workingDays }) =>
      workingDays.map((monthDay) => `${year}-${monthDay}`),
    ),
    fixedHolidays,
  };
}

export function buildMeta({ authored, officialTexts }: Project, guides: Guide[]): ContentMeta {
  const { version, publishedAt, rulesetParams } = authored.meta;
  return {
    version,
    publishedAt,
    hasOfficialTexts: officialTexts !== null,
    rulesetParams: { ...rulesetParams, calendar: buildCalendar(authored.calendar) },
    sources: authored.sources.map(
      ({ layout: _layout, isWhollyBundled: _isWhollyBundled, ...source }) => source,
    ),
    home: {
      guides: guides.map(({ id, shortTitle, icon }) => ({ id, shortTitle, icon })),
      ruleSectionCount: authored.ruleSections.filter(({ kind }) => kind === 'clause').length,
      topicCount: authored.topics.length,
    },
  };
}
