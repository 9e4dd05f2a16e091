<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#FFA500" android:pathData="M2,24a22,22 0 1,0 44,0a22,22 0 1,0 -44,0" />
    <path
        android:pathData="M24,15V33M15,24H33"
        android:strokeColor="#2B1A00"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
