<!-- Built by models/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <path android:fillColor="#FFFFFF" android:pathData="M0 22a22 22 0 1 0 44 0a22 22 0 1 0 -44 0z" />
    <group android:translateX="10" android:translateY="10">
        <path
            android:pathData="M9 6a3 3 0 0 1 6 0v5.5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
