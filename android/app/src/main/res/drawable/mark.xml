<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/mark.svg, with the margin that an icon's mask needs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="200dp"
    android:viewportWidth="200"
    android:viewportHeight="200">
    <group android:translateX="52" android:translateY="48">
        <path
            android:pathData="M48 5v14M42.5 25a5.5 5.5 0 0 1 11 0a5.5 5.5 0 0 1 -11 0z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M9 83c6.5 0 6.5 6 13 6s6.5 -6 13 -6s6.5 6 13 6s6.5 -6 13 -6s6.5 6 13 6s6.5 -6 13 -6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M44.5 31h7a3 3 0 0 1 2.95 2.45L59.6 61H36.4l5.15 -27.55A3 3 0 0 1 44.5 31zM35.75 64.5h24.5l0.7 3.75A4 4 0 0 1 57 73H39a4 4 0 0 1 -3.95 -4.75z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
