import { useMemberAllowances } from '../../requests/allowanceResources';
import { useCurrentUser } from '../../session/sessionStore';
import { BalanceMeter } from './BalanceMeter';

/** Renders nothing when the user has no allowance for `subtype` in `year`. */
export function OwnBalance({ year, subtype, requestedDays }) {
  const user = useCurrentUser();
  const { data } = useMemberAllowances(user.id, year);
  const balance = data?.balances.find((candidate) => candidate.subtype === subtype);
  return balance ? <BalanceMeter balance={balance} year={year} requestedDays={requestedDays} /> : null;
}
