<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/drawAppIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M16,12L16,36M33,12L20,24M20,24L33,36"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
