<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icons/icon.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:rotation="24"
        android:scaleX="0.55"
        android:scaleY="0.55">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M51 6C62 6 68 18 67 31C66 42 60 48 60 58C60 66 62 71 61 78C60 86 54 90 47 90C39 90 35 85 35 77C35 66 34 58 32 48C27 28 36 6 51 6Z" />
        <path
            android:pathData="M66 44C51 47 49 64 63 70M69 33C39 36 37 72 64 80"
            android:strokeColor="@color/action"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
