import { X509Certificate } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { addDays } from 'date-fns';
import { generate } from 'selfsigned';
import { writeWhole } from '../disk';
import { nullWhen } from '../errors';
import type { Tls } from '../server';

/** iOS refuses a certificate that lasts longer than 825 days. */
const VALID_DAYS = 800;
const RENEW_DAYS = 30;

/** This machine's IPv4 addresses that a phone could reach; those of home routers come first. */
export function localAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .sort((a, b) => +b.startsWith('192.168.') - +a.startsWith('192.168.'));
}

function covers({ cert }: Tls, address: string): boolean {
  const certificate = new X509Certificate(cert);
  const lasts = new Date(certificate.validTo) > addDays(new Date(), RENEW_DAYS);
  return lasts && Boolean(certificate.checkIP(address));
}

/** Self-signed, and kept for as long as it fits, since a phone must accept each new one. */
export async function localCertificate(dataDir: string, address: string): Promise<Tls> {
  const path = join(dataDir, 'https.json');
  const kept: Tls | null = await Bun.file(path).json().catch(nullWhen('ENOENT'));
  if (kept && covers(kept, address)) return kept;

  const addresses = [...new Set([address, '127.0.0.1', ...localAddresses()])];
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Card Scanner' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notAfterDate: addDays(new Date(), VALID_DAYS),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: [
          { type: 2, value: 'localhost' },
          ...addresses.map((ip) => ({ type: 7 as const, ip })),
        ],
      },
    ],
  });
  await writeWhole(path, JSON.stringify({ cert, key }));
  return { cert, key };
}
