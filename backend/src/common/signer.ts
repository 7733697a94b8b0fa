import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { Settings } from '../settings/settings';

/** The demo makes its own secret and keeps it, so that sign-ins outlive a restart. */
function loadSecret({ env, dataDir }: Settings): string {
  if (env.FLEET_SECRET) return env.FLEET_SECRET;
  const file = join(dataDir, 'secret');
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true });
    writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(file, 'utf8');
}

export function isSameSecret(a: string, b: string): boolean {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}

/** Keyed hashes from the one server secret. The purpose keeps their uses apart. */
@Injectable()
export class Signer {
  private readonly secret: string;

  constructor(settings: Settings) {
    this.secret = loadSecret(settings);
  }

  sign(purpose: string, text = ''): string {
    return createHmac('sha256', this.secret).update(`${purpose}\n${text}`).digest('base64url');
  }
}
