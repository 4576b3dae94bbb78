<!-- Built by models/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <path android:fillColor="#FFFFFF" android:pathData="M0 22a22 22 0 1 0 44 0a22 22 0 1 0 -44 0z" />
    <group android:translateX="10" android:translateY="10">
        <path
            android:pathData="M4 10v4M8 6v12M12 9v6M16 4v16M20 10v4"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
