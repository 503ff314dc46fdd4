import { CAUTIONS } from '../../../../domain/counts/differences';
import { Notice } from '../../../components/Notice';

export const Cautions = ({ line: { cautions = [] } }) =>
  cautions.map((caution) => (
    <Notice key={caution} tone="warning">
      {CAUTIONS[caution]}
    </Notice>
  ));
