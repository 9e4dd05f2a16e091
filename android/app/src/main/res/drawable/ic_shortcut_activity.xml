<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#0B7575" android:pathData="M2,24a22,22 0 1,0 44,0a22,22 0 1,0 -44,0" />
    <path
        android:pathData="M18,19V29M13,24H23M28,18L33,15V33"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
