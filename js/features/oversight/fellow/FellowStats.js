import {computeFigures} from '../../../domain/figures';
import {FigureTiles} from '../../dashboard/FigureTiles';
import {StatsContent} from '../../stats/StatsContent';

/** The figures of the fellow's own Dashboard and Stats. */
export function FellowStats({overview: {log, requirements, today}}) {
  const {fellowship} = log.fellow;
  const figures = computeFigures(log.summary, requirements, fellowship, today);
  return (
    <>
      <FigureTiles figures={figures} fellowship={fellowship} />
      <StatsContent figures={figures} fellowship={fellowship} />
    </>
  );
}
