const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const CLIENT_FACTORY = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder(applicationContext)
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .dispatcher(okhttp3.Dispatcher().apply { maxRequestsPerHost = maxRequests })
        .build()
    }`;

/**
 * Configures the OkHttp client behind `fetch` so that a hung request cannot delay an SOS retry.
 *
 * - Over HTTP/2, aborting a request resets only its stream. React Native sets no read timeout or ping, so
 *   each retry would reuse the stalled connection until TCP gave up. Over HTTP/1.1, aborting closes the socket.
 * - By default OkHttp runs 5 requests per host and queues the rest, an SOS included.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidHttpClient(config) {
  return withMainApplication(config, (mainApplication) => {
    mainApplication.modResults.contents = CodeGenerator.mergeContents({
      src: mainApplication.modResults.contents,
      newSrc: CLIENT_FACTORY,
      tag: 'http-client',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mainApplication;
  });
};
