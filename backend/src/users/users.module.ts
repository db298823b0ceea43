import { Module } from '@nestjs/common';

import { DbModule } from '../db/db.module';
import { UsersController } from './users.controller';
import { UsersService } from './users.service';

@Module({ imports: [DbModule], controllers: [UsersController], providers: [UsersService], exports: [UsersService] })
export class UsersModule {}
