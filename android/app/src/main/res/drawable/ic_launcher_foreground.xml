<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="136"
    android:viewportHeight="136">
    <group android:translateX="36" android:translateY="36">
        <path
            android:pathData="M2.5,32a29.5,29.5 0 1,0 59,0a29.5,29.5 0 1,0 -59,0M48,20C38,11 20,16 18,32C20,48 38,53 48,44"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.2" />
        <path android:fillColor="#FFFFFF" android:pathData="M12.6,32a5.4,5.4 0 1,0 10.8,0a5.4,5.4 0 1,0 -10.8,0" />
        <path android:fillColor="#FFA500" android:pathData="M34.5,32a4,4 0 1,0 8,0a4,4 0 1,0 -8,0" />
    </group>
</vector>
