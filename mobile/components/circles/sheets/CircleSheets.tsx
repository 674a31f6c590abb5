import { Sheet } from '@/components/shared';
import { CircleRules, TrustWarning } from '../forming/CircleRules';
import { TermsCard } from '../forming/TermsCard';
import { CellSheet } from './CellSheet';
import { DebtsSheet } from './DebtsSheet';
import { MemberSheet } from './MemberSheet';
import { MenuSheet } from './MenuSheet';
import { ReleaseSheet } from './ReleaseSheet';
import { RoundSheet } from './RoundSheet';
import type { CircleSheetProps, SheetSubject } from './subject';

function DetailSheet({ subject, ...props }: CircleSheetProps & { subject: SheetSubject }) {
  switch (subject.sheet) {
    case 'cell':
      return <CellSheet {...props} {...subject} />;
    case 'round':
      return <RoundSheet {...props} {...subject} />;
    case 'release':
      return <ReleaseSheet {...props} {...subject} />;
    case 'member':
      return <MemberSheet {...props} {...subject} />;
    case 'debts':
      return <DebtsSheet {...props} />;
    case 'terms':
      return (
        <Sheet visible title="Terms" onClose={props.onClose}>
          <TermsCard view={props.view} />
          <TrustWarning />
          <CircleRules />
        </Sheet>
      );
  }
}

export function CircleSheets({ subject, ...props }: CircleSheetProps & { subject?: SheetSubject }) {
  return (
    <>
      {/* Always mounted, since its actions go on after it closes. */}
      <MenuSheet {...props} visible={subject?.sheet === 'menu'} />
      {subject && <DetailSheet {...props} subject={subject} />}
    </>
  );
}
