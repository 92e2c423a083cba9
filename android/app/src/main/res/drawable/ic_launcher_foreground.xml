<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="31" android:scaleX="0.75" android:scaleY="0.75">
        <path android:fillColor="#FFFFFF" android:pathData="M13.6 5h36.8a4.4 4.4 0 0 1 3.9 2.4l6 11.1q0.7 1.2 0.7 2.5a5.8 5.8 0 0 1 -11.6 0H37.8a5.8 5.8 0 0 1 -11.6 0H14.6A5.8 5.8 0 0 1 3 21q0 -1.3 0.7 -2.5l6 -11.1A4.4 4.4 0 0 1 13.6 5Z" />
        <path android:fillColor="#A9ADFA" android:pathData="M19.4 5h8.4l-1.6 16a5.8 5.8 0 0 1 -11.6 0q0 -0.8 0.3 -1.7ZM44.6 5h-8.4l1.6 16a5.8 5.8 0 0 0 11.6 0q0 -0.8 -0.3 -1.7Z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="6" android:strokeLineCap="round" android:pathData="M12 43v4M22 38v14M32 34v22M42 40v10M52 43v4" />
    </group>
</vector>
