import { createHash } from 'node:crypto';
import { emailSchema, type Session } from '@tcscan/contracts/account';
import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { APP_SIGN_IN_URL, returnFromProvider, type SocialAttempt } from '@tcscan/contracts/social';
import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import * as oidc from 'openid-client';
import { identities } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { RateLimit } from '../../platform/rate-limits';
import type { Settings } from '../../settings';
import type { Sessions } from './sessions';
import type { Users } from './users';

type Provider = Settings['OIDC_PROVIDERS'][number];
type Claims = { sub: string; email?: unknown; email_verified?: unknown };

const EXCHANGES: RateLimit = { of: 'sign-ins from this network', max: 300, windowMinutes: 15 };
const PROVIDER_TIMEOUT_SECONDS = 8;

/**
 * The server stores nothing between the two halves. State and nonce follow from the verifier, which
 * only the client that began knows, so a stolen or planted answer signs nobody in.
 */
function checksOf({ provider, returnTo, verifier }: SocialAttempt): {
  state: string;
  nonce: string;
} {
  const derive = (purpose: string): string =>
    createHash('sha256').update(`${purpose} ${provider} ${verifier}`).digest('base64url');
  return { state: `${returnTo}.${derive('state')}`, nonce: derive('nonce') };
}

function discover({ issuer, clientId, clientSecret }: Provider): Promise<oidc.Configuration> {
  const url = new URL(issuer);
  return oidc.discovery(url, clientId, clientSecret, undefined, {
    timeout: PROVIDER_TIMEOUT_SECONDS,
    // The settings allow plain HTTP on loopback only.
    execute: url.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
  });
}

/** Sign-in through the operator's OpenID Connect providers, by authorization code with PKCE. */
export class SocialSignIn {
  private readonly configurations = new LRUCache<Provider, oidc.Configuration>({
    max: 100,
    ttl: 3_600_000,
    fetchMethod: discover,
  });

  constructor(
    private readonly platform: Platform,
    private readonly users: Users,
    private readonly sessions: Sessions,
  ) {}

  async start(
    request: Omit<SocialAttempt, 'verifier'>,
  ): Promise<{ url: string; attempt: SocialAttempt }> {
    const attempt = { ...request, verifier: oidc.randomPKCECodeVerifier() };
    const url = oidc.buildAuthorizationUrl(await this.configurationOf(this.providerOf(attempt)), {
      ...checksOf(attempt),
      redirect_uri: this.redirectUri(),
      scope: 'openid email',
      code_challenge: await oidc.calculatePKCECodeChallenge(attempt.verifier),
      code_challenge_method: 'S256',
    });
    return { url: url.href, attempt };
  }

  /** One of two fixed places, so that an answer cannot be steered anywhere else. */
  destinationOf({ searchParams }: URL): string {
    const screen = searchParams.get('state')?.startsWith('app.') ? APP_SIGN_IN_URL : '/sign-in';
    return `${screen}?answer=${Buffer.from(searchParams.toString()).toString('base64url')}`;
  }

  async finish(attempt: SocialAttempt, answer: string, networkAddress: string): Promise<Session> {
    await this.platform.spendRate(EXCHANGES, networkAddress);
    const provider = this.providerOf(attempt);
    const claims = await this.claimsOf(await this.configurationOf(provider), attempt, answer).catch(
      (cause: unknown) => {
        throw new Refusal(
          'invalid',
          `Signing in with ${provider.name} did not finish. Try again.`,
          { cause },
        );
      },
    );
    const userId = await this.platform.db.atomically(() => this.accountOf(provider, claims));
    return this.sessions.open(userId);
  }

  private async claimsOf(
    configuration: oidc.Configuration,
    attempt: SocialAttempt,
    answer: string,
  ): Promise<Claims> {
    const { state, nonce } = checksOf(attempt);
    const returned = new URL(this.redirectUri());
    returned.search = Buffer.from(answer, 'base64url').toString();
    const tokens = await oidc.authorizationCodeGrant(configuration, returned, {
      pkceCodeVerifier: attempt.verifier,
      expectedState: state,
      expectedNonce: nonce,
    });
    const claims = found(tokens.claims(), 'ID token');
    // Many providers give the address only on request.
    return claims.email
      ? claims
      : oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub);
  }

  private async accountOf({ issuer, name }: Provider, claims: Claims): Promise<string> {
    const { db } = this.platform;
    const [known] = await db
      .select({ userId: identities.userId })
      .from(identities)
      .where(and(eq(identities.providerId, issuer), eq(identities.accountId, claims.sub)));
    if (known) return known.userId;

    // An unverified address starts no account either, or its real owner would later walk into it.
    const email = emailSchema.safeParse(claims.email).data;
    if (!email || String(claims.email_verified) !== 'true') {
      const advice = 'Sign in with an e-mail code instead.';
      throw new Refusal('forbidden', `${name} has not verified your e-mail address. ${advice}`);
    }
    const { id: userId } = await this.users.findOrCreate(email);
    await db.insert(identities).values({ userId, providerId: issuer, accountId: claims.sub });
    return userId;
  }

  private providerOf({ provider }: SocialAttempt): Provider {
    return found(
      this.platform.settings.OIDC_PROVIDERS.find(({ name }) => name === provider),
      'provider',
    );
  }

  private configurationOf(provider: Provider): Promise<oidc.Configuration> {
    return this.configurations.forceFetch(provider).catch((cause: unknown) => {
      throw new Refusal(
        'unavailable',
        `${provider.name} is not answering. Try again, or use an e-mail code.`,
        { cause },
      );
    });
  }

  private redirectUri(): string {
    return this.platform.publicUrl() + API_PREFIX + returnFromProvider.path;
  }
}
