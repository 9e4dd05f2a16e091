import {formatNumber} from '../../domain/text/formatting';
import {useAnimatedNumber} from './useAnimatedNumber';

/** The digits of `count`, which move to each new value. It is a child of Text. */
export function AnimatedCount({count}) {
  return formatNumber(Math.round(useAnimatedNumber(count)));
}
