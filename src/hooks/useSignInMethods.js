import { useQuery } from '@tanstack/react-query';
import { publicApi } from '../api/http';
import { passkeyObstacle } from '../platform/passkeys';
import { useSession } from '../stores/session';

const NEEDS_HTTPS = 'Passkeys need HTTPS, and this server has no HTTPS address.';

/** Whether the server sends no mail, and why passkeys cannot be used here. Neither is set until it has answered. */
export function useSignInMethods() {
  const serverUrl = useSession((session) => session.serverUrl);
  const { data } = useQuery({
    queryKey: ['sign-in methods', serverUrl],
    queryFn: () => publicApi.get('/auth/methods'),
  });
  if (!data) return {};
  return {
    sendsNoMail: data.delivery === 'console',
    whyNoPasskeys: data.passkeyOrigin ? passkeyObstacle(data.passkeyOrigin) : NEEDS_HTTPS,
  };
}
