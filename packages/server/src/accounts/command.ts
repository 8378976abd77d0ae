import { readConfig } from '../runtime/config';
import { withServices } from '../runtime/open-services';
import { OperatorError } from '../runtime/operator-error';
import { inCompany } from '../runtime/work';
import { findActiveUser, issueResetLink } from './passwords';

export async function printResetLink(email: string): Promise<void> {
  await withServices(readConfig(), async (services) => {
    const user = await findActiveUser(services, email.trim().toLowerCase());
    if (!user) throw new OperatorError(`No active user has the email ${email}.`);
    const { link } = await inCompany(services, user.companyId, (work) => issueResetLink(work, user.id));
    console.log(link);
  });
}
