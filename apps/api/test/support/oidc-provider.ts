import { OAuth2Server } from 'oauth2-mock-server';

/** A mock OpenID Connect provider on loopback, which signs anyone in at once with `claims`. */
export async function startProvider() {
  const mock = new OAuth2Server();
  await mock.issuer.keys.generate('RS256');
  await mock.start(0, '127.0.0.1');
  mock.issuer.url = `http://127.0.0.1:${mock.address().port}`;
  const settings = {
    name: 'Example ID',
    issuer: mock.issuer.url,
    clientId: 'cards',
    clientSecret: 'test',
  };
  const provider = {
    claims: {},
    env: { OIDC_PROVIDERS: JSON.stringify([settings]) },
    stop: () => mock.stop(),
  };
  mock.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, provider.claims));
  return provider;
}
