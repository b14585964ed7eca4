<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/mark.svg, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M3 13V8a5 5 0 0 1 5-5h5M35 3h5a5 5 0 0 1 5 5v5M45 35v5a5 5 0 0 1-5 5h-5M13 45H8a5 5 0 0 1-5-5v-5"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M24 10l12.5 6.5L24 23l-12.5-6.5z"
            android:fillColor="#8FE0CF" />
        <path
            android:pathData="M11 19l12 6.2V38.5L11 32.3z"
            android:fillColor="#FFFFFF" />
        <path
            android:pathData="M26.2 25.8v11M29.6 24v11.1M33 22.3v11M36.2 20.6v11.1"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
