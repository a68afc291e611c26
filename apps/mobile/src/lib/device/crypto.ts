import * as ExpoCrypto from "expo-crypto";

import type { Crypto } from "@companion/sync/ports";

function urlSafe(base64: string): string {
  return base64.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}

export const deviceCrypto: Crypto = {
  randomToken: () =>
    urlSafe(btoa(String.fromCharCode(...ExpoCrypto.getRandomBytes(32)))),
  sha256Base64Url: async (text) =>
    urlSafe(
      await ExpoCrypto.digestStringAsync(
        ExpoCrypto.CryptoDigestAlgorithm.SHA256,
        text,
        {
          encoding: ExpoCrypto.CryptoEncoding.BASE64,
        },
      ),
    ),
};
