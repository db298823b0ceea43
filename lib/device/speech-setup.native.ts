import { ExpoSpeechRecognitionModule as Recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { localeTag } from './locale';
import { smallStorage } from './small-storage';
import type { Engine, SpeechSetup } from './speech-setup';

type Locales = { locales: string[]; installedLocales: string[] };

const FALLBACK_LANGUAGE = 'en-US';
const LOCALES_KEY = 'speech-locales';
const LOCALES_WAIT_MS = 400;

async function askForLocales(): Promise<Locales | undefined> {
  try {
    const locales = await Recogniser.getSupportedLocales({});
    await smallStorage.setItem(LOCALES_KEY, JSON.stringify(locales));
    return locales;
  } catch {
    return undefined;
  }
}

/**
 * Android asks another process, which is slowest from cold and may never answer. Without the answer the audio
 * would leave a phone that has a model, so the last one is kept, and renewed once each run is over.
 */
async function supportedLocales(): Promise<Locales> {
  const kept = await smallStorage.getItem(LOCALES_KEY).catch(() => null);
  if (kept) return JSON.parse(kept) as Locales;
  const tooSlow = new Promise<undefined>((resolve) => setTimeout(resolve, LOCALES_WAIT_MS));
  return (await Promise.race([askForLocales(), tooSlow])) ?? { locales: [], installedLocales: [] };
}

/** A phone set to English in Germany says `en-DE`, which no recogniser has. */
function nearest(tag: string, locales: string[]): string | undefined {
  const [language, ...rest] = tag.split('-');
  const sameLanguage = locales.filter((locale) => locale.startsWith(`${language}-`));
  return (
    [tag, `${language}-${rest.at(-1)}`, FALLBACK_LANGUAGE].find((locale) => sameLanguage.includes(locale)) ??
    sameLanguage[0]
  );
}

function chooseEngine({ locales, installedLocales }: Locales): Engine {
  const tag = localeTag();
  const supported = nearest(tag, locales);
  const capable = Recogniser.supportsOnDeviceRecognition();
  if (Platform.OS === 'ios') {
    // What iOS says it can do on the phone is about the phone's own language only.
    const onDevice = capable && supported === tag ? 'yes' : 'if-able';
    return { lang: supported ?? FALLBACK_LANGUAGE, onDevice, canDownloadModel: false };
  }
  const installed = capable ? nearest(tag, installedLocales) : undefined;
  return {
    lang: installed ?? supported ?? tag,
    onDevice: installed ? 'yes' : 'no',
    canDownloadModel: capable && !installed && !!supported,
  };
}

export const speechSetup: SpeechSetup = {
  async check() {
    try {
      const [{ granted, canAskAgain }, locales] = await Promise.all([
        Recogniser.getPermissionsAsync(),
        supportedLocales(),
      ]);
      if (!granted) return canAskAgain ? 'unasked' : 'denied';
      return chooseEngine(locales);
    } catch {
      return 'unavailable';
    }
  },
  askAccess: () =>
    Recogniser.requestPermissionsAsync().then(
      ({ granted }) => granted,
      () => false,
    ),
  async downloadModel(locale) {
    const { status } = await Recogniser.androidTriggerOfflineModelDownload({ locale });
    await askForLocales();
    return status === 'download_success';
  },
  afterRun() {
    void askForLocales();
    if (Platform.OS !== 'ios') return;
    try {
      // The library leaves the session active, which keeps other apps' music paused.
      Recogniser.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // It throws while a call holds the audio, and then there is nothing to hand back.
    }
  },
};
