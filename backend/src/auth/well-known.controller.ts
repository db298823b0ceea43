import { Controller, Get, Inject } from '@nestjs/common';

import { CONFIG, type Config } from '../config/config';
import { OpenToAll } from './signed-in.guard';

/** The files by which iOS and Android learn that the app may use this domain's passkeys. */
@Controller('.well-known')
@OpenToAll()
export class WellKnownController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get('apple-app-site-association')
  apple(): object {
    return { webcredentials: { apps: this.config.APPLE_APP_IDS } };
  }

  @Get('assetlinks.json')
  android(): object[] {
    const { ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = this.config;
    if (!ANDROID_CERT_SHA256.length) return [];
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.map((print) => print.toUpperCase()),
        },
      },
    ];
  }
}
