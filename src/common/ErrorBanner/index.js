import Banner from 'common/Banner';
import {describeError} from 'localization/errors';

/** Shows the sentence for `error.code`, or nothing when `error` is null. */
export default function ErrorBanner({error, messages, ...bannerProps}) {
  return error ? (
    <Banner
      tone="error"
      text={describeError(error, messages)}
      {...bannerProps}
    />
  ) : null;
}
