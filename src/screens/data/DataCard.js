import { Card } from '../../components/Card';
import { useFamily } from '../../context/FamilyContext';
import { manages } from '../../rules/roles.js';
import { DeleteAllButton } from './DeleteAllButton';
import { ExportButton } from './ExportButton';

export const DataCard = ({ children }) => (
  <Card group title="Your data">
    {children}
    {manages(useFamily().me) && <ExportButton />}
    <DeleteAllButton />
  </Card>
);
