import { Page } from '../../components/Page';
import { Progress } from '../../components/Progress';

const STEPS = 3;

export const Step = ({ number, ...page }) => (
  <Page
    first={number === 1}
    top={<Progress label={`Step ${number} of ${STEPS}`} fraction={number / STEPS} track="card" />}
    {...page}
  />
);
