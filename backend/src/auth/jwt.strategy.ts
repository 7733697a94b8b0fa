import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { Actor } from '../common/actor';
import { batched } from '../common/batched';
import { type AccessClaims, SessionsService } from './sessions.service';

@Injectable()
export class JwtStrategy extends PassportStrategy(Strategy) {
  private readonly findActor = batched((ids: readonly string[]) => this.sessions.findActors(ids));

  constructor(private readonly sessions: SessionsService) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      algorithms: ['HS256'],
      // jsonwebtoken takes key objects, though passport-jwt's types do not say so.
      secretOrKey: sessions.accessKey as unknown as Buffer,
    });
  }

  validate({ sid }: AccessClaims): Promise<Actor | null> {
    return this.findActor(sid);
  }
}
