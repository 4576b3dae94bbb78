<!-- Built by models/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <path android:fillColor="#FFFFFF" android:pathData="M0 22a22 22 0 1 0 44 0a22 22 0 1 0 -44 0z" />
    <group android:translateX="10" android:translateY="10">
        <path
            android:pathData="M3 7h4.5L9 4.5h6L16.5 7H21v12.5H3zM12 9.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
