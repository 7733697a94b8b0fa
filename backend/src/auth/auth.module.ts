import { Global, Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { CodesService } from './codes.service';
import { JwtStrategy } from './jwt.strategy';
import { SessionsService } from './sessions.service';

@Global()
@Module({
  controllers: [AuthController],
  providers: [CodesService, SessionsService, JwtStrategy],
  exports: [CodesService, SessionsService],
})
export class AuthModule {}
