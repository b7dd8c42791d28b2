<!doctype html>
<title>Privacy policy</title>
<p>A release build opens PRIVACY_POLICY_URL instead of this page.</p>
